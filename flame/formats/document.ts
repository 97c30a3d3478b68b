/** The app's own document: as JSON text, and compressed for a PNG or a .flame file to carry. */
import { strToU8, Unzlib, zlibSync } from 'fflate';
import { Refusal } from '../refusal';
import { fractalSchema, parseRecord, type Fractal } from '../schema';
import { embedSubFlames } from '../sub-flames';
import { checkFileSize } from './file-source';

/** Marks the document inside other formats. */
export const DOCUMENT_KEYWORD = 'fractal-art-creator';

/** Without paths into this device's storage. Refuses a fractal whose sub-flames are not embedded. */
function portable(fractal: Fractal): Fractal {
  return withoutThumbnails(embedSubFlames(fractal, () => undefined));
}

function withoutThumbnails(fractal: Fractal): Fractal {
  const layers = fractal.layers.map((layer) => {
    const ref = layer.subFlameRef;
    return ref?.embedded ? { ...layer, subFlameRef: { ...ref, embedded: withoutThumbnails(ref.embedded) } } : layer;
  });
  return { ...fractal, layers, thumbnailUri: '' };
}

/** The fractal has its sub-flames embedded (`embedSubFlames`). */
export const writeJson = (fractal: Fractal): string => `${JSON.stringify(portable(fractal), null, 2)}\n`;

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Refusal(`Its JSON is cut short or damaged (${(error as Error).message.replace(/\s+/g, ' ')}).`);
  }
}

export function readJson(text: string): Fractal {
  const record = parseJson(text);
  if (!record || typeof record !== 'object' || !('layers' in record)) {
    throw new Refusal('It is JSON, but not a fractal saved by this app.');
  }
  return portable(parseRecord(fractalSchema, record));
}

export const packDocument = (fractal: Fractal): Uint8Array => zlibSync(strToU8(JSON.stringify(portable(fractal))));

/** Inflates a little at a time, so that a small file which would unpack past the limit is refused early. */
export function inflateText(packed: Uint8Array): string {
  const step = 4096;
  const decoder = new TextDecoder();
  let text = '';
  const stream = new Unzlib((bytes, last) => {
    text += decoder.decode(bytes, { stream: !last });
    checkFileSize(text.length);
  });
  try {
    for (let at = 0; at < packed.length; at += step)
      stream.push(packed.subarray(at, at + step), at + step >= packed.length);
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('The fractal inside it is damaged.');
  }
  return text;
}
