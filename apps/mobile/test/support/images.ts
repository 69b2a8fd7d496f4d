import type { ImageSize } from '@moving-quotes/core';

/** The size of the photo that any address holds, and what the native image editor has done. */
export const images = {
  size: { width: 4032, height: 3024 },
  unreleased: 0,
  mostUnreleased: 0,
  saved: [] as (ImageSize & { format: string })[],
};

function held<Native>(native: Native) {
  images.mostUnreleased = Math.max(images.mostUnreleased, ++images.unreleased);
  return { ...native, release: () => void images.unreleased-- };
}

/** Stands in for the native editor. Saving gives back the file that it was opened on. */
export function editImage(uri: string) {
  let { size } = images;
  const editor = held({
    resize(wanted: ImageSize): unknown {
      size = wanted;
      return editor;
    },
    renderAsync: async () =>
      held({
        ...size,
        async saveAsync({ format }: { format: string }) {
          images.saved.push({ ...size, format });
          return { uri };
        },
      }),
  });
  return editor;
}
