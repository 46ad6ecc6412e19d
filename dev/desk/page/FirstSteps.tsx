import type { ReactElement } from 'react';

export function FirstSteps({ email }: { email: string | undefined }): ReactElement {
  return (
    <ol className="steps" aria-label="First steps">
      <li>
        <b>Be the customer.</b> Write to the showroom below, then ask for a person.
      </li>
      <li>
        <b>Sign in</b> on the phone or the preview as {email}. The code lands in the mailbox.
      </li>
      <li>
        <b>Take over</b> your chat from the Inbox and reply. The reply shows up here.
      </li>
      <li>
        <b>Hand back,</b> and the agent answers the customer again.
      </li>
    </ol>
  );
}
