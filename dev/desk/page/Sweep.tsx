import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { post } from './api';
import { Card } from './Card';

export function Sweep(): ReactElement {
  const sweep = useMutation({ mutationFn: () => post('sweep') });
  return (
    <Card
      title="Timed work"
      hint="Once a minute the sweep closes quiet chats, ends Away, flags overdue replies and retries sends."
    >
      <div className="pills">
        <button className="pill" disabled={sweep.isPending} onClick={() => sweep.mutate()}>
          Run sweep
        </button>
        <p className="second" role="status">
          {sweep.isPending && 'Running…'}
          {sweep.isSuccess && `Ran at ${new Date(sweep.submittedAt).toLocaleTimeString('en-GB')}`}
          {sweep.error?.message}
        </p>
      </div>
    </Card>
  );
}
