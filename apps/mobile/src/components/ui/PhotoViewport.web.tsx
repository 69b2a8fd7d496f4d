import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  type PointerEvent,
  type ReactElement,
} from 'react';
import { View } from 'react-native';

import { CLOSE_UP, offsetAfterZoom, times, type PhotoViewportProps, type Point } from './photoZoom';

/** A press that moves further than this is a drag, and no click. */
const CLICK_SLOP = 5;
/** Wheel pixels for each doubling of the zoom. */
const WHEEL_STEP = 200;

/** Click, or pinch or Ctrl-scroll, to zoom under the pointer. The browser's scrolling or a drag moves the photo. */
export function PhotoViewport({
  label,
  frame,
  content,
  zoom,
  onZoom,
  children,
}: PhotoViewportProps): ReactElement {
  const scroller = useRef<HTMLDivElement>(null);
  // The browser cuts its own offset short as the photo shrinks, so the last one is kept here.
  const last = useRef<{ zoom: number; offset: Point; anchor?: Point }>({
    zoom,
    offset: { x: 0, y: 0 },
  });
  const dragged = useRef(0);

  useLayoutEffect(() => {
    const { zoom: before, offset: from, anchor } = last.current;
    if (before === zoom) return;
    const resize = { frame, before: times(content, before), after: times(content, zoom) };
    const offset = offsetAfterZoom(from, resize, anchor);
    scroller.current?.scrollTo(offset.x, offset.y);
    last.current = { zoom, offset };
  }, [zoom, frame, content]);

  function zoomAt(
    { clientX, clientY }: { clientX: number; clientY: number },
    wanted: number,
  ): void {
    const { left = 0, top = 0 } = scroller.current?.getBoundingClientRect() ?? {};
    last.current.anchor = { x: clientX - left, y: clientY - top };
    onZoom(wanted);
  }

  function drag({ pointerType, buttons, movementX, movementY }: PointerEvent): void {
    if (pointerType !== 'mouse' || buttons !== 1) return;
    dragged.current += Math.abs(movementX) + Math.abs(movementY);
    scroller.current?.scrollBy(-movementX, -movementY);
  }

  // A trackpad's pinch arrives as Ctrl-scroll. React's own listener could not stop the page's zoom.
  const onWheel = useEffectEvent((event: WheelEvent) => {
    if (!event.ctrlKey && !event.metaKey) return;
    event.preventDefault();
    zoomAt(event, zoom * 2 ** (-event.deltaY / WHEEL_STEP));
  });
  useEffect(() => {
    const element = scroller.current;
    const listener = (event: WheelEvent): void => onWheel(event);
    element?.addEventListener('wheel', listener, { passive: false });
    return (): void => element?.removeEventListener('wheel', listener);
  }, []);

  return (
    <div
      ref={scroller}
      role="group"
      aria-label={label}
      tabIndex={0}
      style={{
        position: 'absolute',
        inset: 0,
        display: 'flex',
        // One scroll bar takes room, and must not call for the other.
        overflowX: content.width * zoom > frame.width + 1 ? 'auto' : 'hidden',
        overflowY: content.height * zoom > frame.height + 1 ? 'auto' : 'hidden',
        overflowAnchor: 'none',
        cursor: zoom > 1 ? 'zoom-out' : 'zoom-in',
      }}
      onScroll={({ currentTarget: { scrollLeft, scrollTop } }) => {
        last.current.offset = { x: scrollLeft, y: scrollTop };
      }}
      onPointerDown={() => void (dragged.current = 0)}
      onPointerMove={drag}
      onClick={(event) => dragged.current < CLICK_SLOP && zoomAt(event, zoom > 1 ? 1 : CLOSE_UP)}
    >
      <div
        style={{
          flex: 'none',
          margin: 'auto',
          overflow: 'hidden',
          pointerEvents: 'none',
          ...times(content, zoom),
        }}
      >
        <View style={[content, { transformOrigin: 'top left', transform: [{ scale: zoom }] }]}>
          {children}
        </View>
      </div>
    </div>
  );
}
