/** The English texts' shape, without the singular forms that Japanese has no use for. */
export type Japanese<English> = {
  [
    Key in keyof English as Key extends `${string}_one` ? never : Key
  ]: English[Key] extends string ? string : Japanese<English[Key]>;
};
