import type { ImageSize } from '@moving-quotes/core';
import { Image, type ImageContentFit, type ImageSource } from 'expo-image';
import { use, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PhotoAccessContext, type PhotoAccess } from '@/contexts/photoAccess';

type Props = {
  /** An upload's path on the server, or the address of a file that was just picked. */
  url: string;
  label: string;
  thumbnail?: boolean;
  fit?: ImageContentFit;
  position?: 'center' | 'top';
  /** Keeps every pixel, for zooming. Otherwise a phone decodes only what the view needs. */
  fullResolution?: boolean;
  onLoad?: (size: ImageSize) => void;
  onError?: () => void;
};

/** Only paths on our own server get the token, and each account caches them under its own keys. */
function sourceOf(url: string, thumbnail: boolean, access: PhotoAccess | null): ImageSource {
  if (!access || !url.startsWith('/')) return { uri: url };
  const path = thumbnail ? `${url}?size=thumb` : url;
  return {
    uri: access.origin + path,
    headers: { Authorization: `Bearer ${access.token}` },
    cacheKey: access.accountId + path,
  };
}

/** Fills its parent. */
export function Photo({
  url,
  label,
  thumbnail = false,
  fit = 'cover',
  position = 'center',
  fullResolution = false,
  onLoad,
  onError,
}: Props): ReactElement {
  const access = use(PhotoAccessContext);
  const source = useMemo(() => sourceOf(url, thumbnail, access), [url, thumbnail, access]);
  return (
    <Image
      source={source}
      accessibilityLabel={label}
      contentFit={fit}
      contentPosition={position}
      recyclingKey={url}
      allowDownscaling={!fullResolution}
      onLoad={({ source: { width, height } }) => onLoad?.({ width, height })}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
