/** The Chinese counterpart of an English catalog. Chinese has no singular form. */
export type Translation<Catalog> = {
  [Key in keyof Catalog as Key extends `${string}_one` ? never : Key]: Catalog[Key] extends string
    ? string
    : Translation<Catalog[Key]>;
};
