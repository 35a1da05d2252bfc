/** A window with its own built-ins: the post's, or a blank frame's. */
export type Realm = Window & typeof globalThis;

type Proceed = (...args: unknown[]) => unknown;

/** A proxy keeps the built-in's name and length, which libraries check. A method that is absent is skipped. */
export function hookMethod<Self extends object>(
  owner: Self,
  name: string,
  hook: (self: Self, args: unknown[], proceed: Proceed) => unknown,
): void {
  const original: unknown = Reflect.get(owner, name);
  if (typeof original !== 'function') return;
  const hooked = new Proxy(original, {
    apply: (target, self: Self, args: unknown[]) =>
      hook(self, args, (...next) => Reflect.apply(target, self, next)),
  });
  Reflect.set(owner, name, hooked);
}

export function hookSetter<Self extends object>(
  owner: Self,
  name: string,
  hook: (self: Self, value: unknown, proceed: (value: unknown) => void) => void,
): void {
  const original = Object.getOwnPropertyDescriptor(owner, name)?.set;
  if (!original) return;
  Object.defineProperty(owner, name, {
    set(this: Self, value: unknown) {
      hook(this, value, (next) => original.call(this, next));
    },
  });
}

export function afterGetter(owner: object, name: string, hook: (value: unknown) => void): void {
  const original = Object.getOwnPropertyDescriptor(owner, name)?.get;
  if (!original) return;
  Object.defineProperty(owner, name, {
    get(this: object) {
      const value: unknown = original.call(this);
      hook(value);
      return value;
    },
  });
}

/** Passes one argument of a method through `clean`, if it is text. */
export function cleanArgument(
  owner: object,
  name: string,
  position: number,
  clean: (text: string) => string,
): void {
  hookMethod(owner, name, (_, args, proceed) =>
    proceed(
      ...args.map((value, index) => (index === position && typeof value === 'string' ? clean(value) : value)),
    ),
  );
}
