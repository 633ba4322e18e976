import { useEffect, useRef, useState } from 'react';
import { readSlicerScreen } from '../../domain/slicer/readSlicerScreen';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../services/ServicesContext';

const START = { step: 'framing' };

/** Takes a picture through the engine and the parser. `step` is framing, denied, reading, unreadable or read. */
export function useScanner() {
  const { photos, recognizeText } = useServices();
  const { decimal } = useFormat();
  const [state, setState] = useState(START);
  const reading = useRef(null);
  const { photo } = state;

  useEffect(() => photo && (() => photos.discard(photo)), [photo, photos]);
  useEffect(() => () => reading.current?.abort(), []);

  async function read(picked, quarterTurns) {
    reading.current?.abort();
    const { signal } = (reading.current = new AbortController());
    const show = (next) => !signal.aborted && setState({ photo: picked, quarterTurns, ...next });
    const onProgress = (progress) => show({ step: 'reading', progress });
    onProgress(0);
    try {
      const { lines, ...picture } = await recognizeText(picked.uri, { quarterTurns, signal, onProgress });
      const found = readSlicerScreen(lines, decimal);
      show({ step: found.time || found.weight ? 'read' : 'unreadable', ...picture, found });
    } catch {
      show({ step: 'unreadable', isBroken: true });
    }
  }

  async function getPhoto(source) {
    const picked = await source().catch(() => ({ isBroken: true }));
    if (picked?.isDenied) setState({ step: 'denied' });
    else if (picked?.isBroken) setState({ step: 'unreadable', isBroken: true });
    else if (picked) await read(picked, 0);
  }

  return {
    ...state,
    take: () => getPhoto(photos.take),
    choose: () => getPhoto(photos.choose),
    turn: () => read(photo, (state.quarterTurns + 1) % 4),
    startOver() {
      reading.current?.abort();
      setState(START);
    },
  };
}
