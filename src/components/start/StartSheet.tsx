import type { ReactElement, ReactNode } from 'react';

import { goBack } from '../../hooks/navigation';
import { useRideStart } from '../../hooks/useRideStart';
import { useWording } from '../../hooks/useWording';
import type { RideRequest } from '../../lib/session/types';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { BackgroundWarning } from './BackgroundWarning';
import { PermissionNote } from './PermissionNote';

interface Props {
  title: string;
  request: RideRequest;
  children: ReactNode;
}

/** A sheet that ends in Start, and gives way to a note while location is not allowed. */
export function StartSheet({ title, request, children }: Props): ReactElement {
  const { t } = useWording();
  const { start, askAndStart, note, dismissNote, busy, failed } = useRideStart(request);
  if (note) return <PermissionNote note={note} busy={busy} onAsk={askAndStart} onClose={dismissNote} />;

  const footer = (
    <>
      {failed && <Banner tone="danger" text={t('start.failed')} />}
      <BackgroundWarning />
      <Button size="ride" icon="play" label={t('start.start')} busy={busy} onPress={start} />
    </>
  );
  return (
    <Sheet title={title} onClose={goBack} footer={footer}>
      {children}
    </Sheet>
  );
}
