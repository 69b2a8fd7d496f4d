/** expo-localization also works out number and date formats, which slows the start for nothing. */
export function getLocales(): { languageCode: string | undefined }[] {
  return navigator.languages.map((tag) => ({ languageCode: tag.split('-')[0] }));
}

export const useLocales = getLocales;
