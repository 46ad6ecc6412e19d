import { expectRows, openInbox } from '../support/app/inbox';
import { launchApp } from '../support/app/phone';
import { aLiveCompany } from '../support/liveCompany';

it('acceptance 2: lists the chat that needs a person above two that the agent holds', async () => {
  const company = await aLiveCompany();
  await company.addChat({ customerName: 'Anna', minutesAgo: 1 });
  await company.addWaitingChat({ customerName: 'Layla', minutesAgo: 2 });
  await company.addChat({ customerName: 'Omar', minutesAgo: 3 });

  await launchApp(company.sara);
  await openInbox();

  await expectRows('Layla', 'Anna', 'Omar');
});
