import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { MAX_SKETCH_COUNT } from '@/constants/limits';
import { useDevice } from '@/contexts/ServicesContext';
import { useDeviceAction } from '@/hooks/useDeviceAction';
import { useAppSelector, useAppStore } from '@/hooks/useStore';
import { selectOrderSketches } from '@/store/selectors/orderForm';
import { selectRecord } from '@/store/selectors/tables';
import { sendRequest } from '@/store/sync/requests';
import { synchronize } from '@/store/sync/synchronize';
import type { Order } from '@/types';
import { isUploadedSketch, type Sketch } from '@/utils/sketches';

import { applyInput, type OrderForm } from './orderSchema';

export type SketchSource = 'camera' | 'gallery';

export interface OrderSketches {
  sketches: Sketch[];
  /** Whether photos are being resized or downloaded. The form waits for them before it saves. */
  isBusy: boolean;
  deniedSource: SketchSource | null;
  /** How many sketches of a repeated order could not be copied. */
  uncopiedCount: number;
  pickSketches(source: SketchSource): Promise<void>;
  /** Replaces the copies of the previous call. */
  copySketches(source: Order): Promise<void>;
  removeSketch(url: string): void;
}

/** Returns the function that registers a local file. Files that no queued write holds are deleted on unmount. */
function useFileCleanup(): (uri: string) => void {
  const store = useAppStore();
  const { sketchFiles, crashReporter } = useDevice();
  const files = useRef({ uris: [] as string[], isMounted: false });
  const deleteFile = (uri: string) => void sketchFiles.remove(uri).catch(crashReporter.captureError);

  const deleteUnqueuedFiles = useEffectEvent(() => {
    const { entries } = store.getState().queue;
    const isQueued = (uri: string) => entries.some((entry) => entry.action === 'add-sketch' && entry.body.uri === uri);
    files.current.uris.filter((uri) => !isQueued(uri)).forEach(deleteFile);
  });
  useEffect(() => {
    const { current } = files;
    current.isMounted = true;
    return () => {
      current.isMounted = false;
      deleteUnqueuedFiles();
    };
  }, []);

  return (uri) => (files.current.isMounted ? files.current.uris.push(uri) : deleteFile(uri));
}

/** The form's sketches: those of the saved order, less the removed ones, and the files added on this form. */
export function useOrderSketches(form: OrderForm, orderId: string): OrderSketches {
  const store = useAppStore();
  const { generateId } = useDevice();
  const runDeviceAction = useDeviceAction();
  const registerFile = useFileCleanup();
  const savedSketches = useAppSelector((state) => selectOrderSketches(state, orderId));
  const [addedSketches, removedIds] = useWatch({ control: form.control, name: ['addedSketches', 'removedSketchIds'] });
  const [activeTaskCount, setActiveTaskCount] = useState(0);
  const [deniedSource, setDeniedSource] = useState<SketchSource | null>(null);
  const [uncopiedCount, setUncopiedCount] = useState(0);
  const latestCopy = useRef({ uris: [] as string[] });

  const sketches = [
    ...savedSketches.filter(({ id }) => !removedIds.includes(id)),
    ...addedSketches.filter(({ id }) => !savedSketches.some((saved) => saved.id === id)),
  ];
  const freeSlotCount = MAX_SKETCH_COUNT - sketches.length;

  function addFiles(uris: string[]): void {
    uris.forEach(registerFile);
    if (uris.length === 0) return;
    const allSketches = [...form.getValues('addedSketches'), ...uris.map((url) => ({ id: generateId(), url }))];
    applyInput(form, { addedSketches: allSketches.slice(0, addedSketches.length + freeSlotCount) });
  }

  async function runTask(task: Parameters<typeof runDeviceAction>[0]): Promise<void> {
    setActiveTaskCount((count) => count + 1);
    await runDeviceAction(task);
    setActiveTaskCount((count) => count - 1);
  }

  const recoverPick = useEffectEvent(() =>
    runDeviceAction(async ({ sketchFiles }) => addFiles(await sketchFiles.recoverInterruptedPick())),
  );
  useEffect(() => void recoverPick(), []);

  return {
    sketches,
    isBusy: activeTaskCount > 0,
    deniedSource,
    uncopiedCount,
    pickSketches: (source) =>
      runTask(async ({ sketchFiles }) => {
        const result = await sketchFiles.pick(source, freeSlotCount);
        setDeniedSource(result.status === 'denied' ? source : null);
        if (result.status === 'picked') addFiles(result.uris);
      }),
    copySketches: (source) =>
      runTask(async ({ sketchFiles }) => {
        const previousUris = latestCopy.current.uris;
        const copy = (latestCopy.current = { uris: [] as string[] });
        form.setValue(
          'addedSketches',
          addedSketches.filter(({ url }) => !previousUris.includes(url)),
        );

        // A copy is downloaded from the server, so the source's queued sketches have to get there first.
        if (!source.sketchUrls.every(isUploadedSketch)) await store.dispatch(synchronize());
        const { sketchUrls } = selectRecord(store.getState(), 'orders', source.id) ?? source;
        const downloads = await Promise.all(
          sketchUrls
            .filter(isUploadedSketch)
            .map((url) => store.dispatch(sendRequest(({ orders }) => orders.getSketch(url)))),
        );
        const uris = await Promise.all(
          downloads.flatMap((download) => (download.ok ? [sketchFiles.save(generateId(), download.value)] : [])),
        );
        if (copy !== latestCopy.current) return uris.forEach(registerFile);
        copy.uris = uris;
        addFiles(uris);
        setUncopiedCount(sketchUrls.length - uris.length);
      }),
    removeSketch(url) {
      const removed = sketches.find((sketch) => sketch.url === url);
      if (!removed) return;
      applyInput(form, {
        addedSketches: addedSketches.filter(({ id }) => id !== removed.id),
        removedSketchIds: savedSketches.includes(removed) ? [...removedIds, removed.id] : removedIds,
      });
    },
  };
}
