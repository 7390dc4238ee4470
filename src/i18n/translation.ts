/** Every key of a Chinese catalogue, plus an optional `_one` singular form for each string. */
export type Translation<Source> = {
  [Key in keyof Source]: Source[Key] extends string ? string : Translation<Source[Key]>;
} & { [Key in keyof Source & string as `${Key}_one`]?: string };
