declare module 'saxen' {
  /** `line` counts from 0, within the text of the current `write`. */
  export type GetContext = () => {line: number};

  type DecodeEntities = (text: string) => string;

  interface Handlers {
    openTag(
      name: string,
      getAttributes: () => Record<string, string>,
      decodeEntities: DecodeEntities,
      isSelfClosing: boolean,
      getContext: GetContext,
    ): void;
    closeTag(): void;
    text(
      text: string,
      decodeEntities: DecodeEntities,
      getContext: GetContext,
    ): void;
    cdata(text: string): void;
    /** A declaration such as DOCTYPE. */
    attention(
      text: string,
      decodeEntities: DecodeEntities,
      getContext: GetContext,
    ): void;
    error(error: Error, getContext: GetContext): void;
    warn(error: Error, getContext: GetContext): void;
  }

  export class Parser {
    on<Event extends keyof Handlers>(
      event: Event,
      handler: Handlers[Event],
    ): this;
    write(text: string): this;
    end(): void;
  }
}
