// saxen ships no types. This covers what the GPX reader uses.
declare module 'saxen' {
  type Listeners = {
    openTag(name: string, getAttributes: () => Record<string, string>): void;
    closeTag(name: string): void;
    text(text: string): void;
    cdata(text: string): void;
    error(error: Error): void;
  };

  export class Parser {
    on<Event extends keyof Listeners>(
      event: Event,
      listener: Listeners[Event],
    ): this;
    write(xml: string): this;
    end(): void;
  }
}
