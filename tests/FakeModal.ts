import { createElement, useEffect, useEffectEvent } from 'react';

/** The preset's mock of Modal never calls `onShow`, for which a nested sheet waits. */
export function FakeModal({ visible = true, ...props }: { visible?: boolean; onShow?(): void }) {
  const reportShow = useEffectEvent(() => props.onShow?.());
  useEffect(() => {
    if (visible) reportShow();
  }, [visible]);
  return visible ? createElement('Modal', props) : null;
}
