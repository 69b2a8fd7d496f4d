type Texts = { [key: string]: string | Texts };

/** The same keys as the English, less the singular forms, which Korean does not have. */
type Korean<English> = {
  [Key in keyof English as Key extends `${string}_one` ? never : Key]: English[Key] extends string
    ? string
    : Korean<English[Key]>;
};

/** One feature's texts. A key that is missing from the Korean, or only there, fails to compile. */
export function bilingual<const English extends Texts>(texts: {
  en: English;
  ko: NoInfer<Korean<English>>;
}): { en: English; ko: Korean<English> } {
  return texts;
}
