/** Apart from the schemas, so that the page script can keep to them without bundling zod. */
export const MESSAGE_LIMITS = {
  length: 500_000,
  addressLength: 8192,
  titleLength: 300,
  hostLength: 253,
  hosts: 100,
  /** The most images that are saved from one post. */
  images: 50,
} as const;
