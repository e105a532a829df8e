import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expoExport } from './expo-export';

type PhonePlatform = 'ios' | 'android';

interface ExportMetadata {
  readonly fileMetadata: Readonly<Record<PhonePlatform, { readonly bundle: string }>>;
}

/** A key of the style sheet that NativeWind compiles from Tailwind. Its runtime never names it. */
const COMPILED_STYLES_MARK = '$compiled';

/** React Native ships Hermes's compiler for Linux on x64 only. */
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

/** A bundle without its styles builds and starts with no error, so nothing else would notice. */
function assertStyled(platform: PhonePlatform, directory: string): void {
  const metadata = readFileSync(path.join(directory, 'metadata.json'), 'utf8');
  const { bundle } = (JSON.parse(metadata) as ExportMetadata).fileMetadata[platform];
  if (!readFileSync(path.join(directory, bundle)).includes(COMPILED_STYLES_MARK)) {
    throw new Error(
      `The ${platform} bundle lost NativeWind's styles. Build it with tree shaking off, and with no other export running in this checkout.`
    );
  }
}

export function exportNative(platform: PhonePlatform, directory: string): void {
  expoExport({ platform, directory, flags: CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode'] });
  assertStyled(platform, directory);
}
