// What Hermes and React Native provide at run time, but React Native's types leave out.

declare class TextEncoder {
  encode(text: string): Uint8Array;
}

declare function clearTimeout(timer: number | undefined): void;
