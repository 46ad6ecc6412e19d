import { DESK_URL } from '../../dev/addresses';
import { openSaturdayToThursday } from '../../dev/demo/company';
import { DEV_WHATSAPP_TOKEN } from '../../dev/settings';
import { A_LEAD, aNewLocation, aNewPerson } from './administrator';
import type { Company } from './company';

const both = { en: 'Changed', ar: 'معدّل' };

/** One well-formed request of each kind, naming things that this company has. */
export async function everyRequestAbout(company: Company) {
  const { id: conversationId } = await company.addChat({
    labels: ['sales'],
    steps: [{ customer: 'Hello' }, { outcome: A_LEAD }],
  });
  const [{ id: outcomeId }] = await company.readOutcomes();
  const userId = company.sara.id;
  const locationId = 'riyadh';
  const days = { from: '2027-01-01', to: '2027-01-31' };
  const connection = {
    phoneNumberId: company.riyadh.phoneNumberId,
    businessAccountId: '77777',
    accessToken: DEV_WHATSAPP_TOKEN,
  };
  return Object.entries({
    readSetUp: {},
    listPeople: { after: userId },
    checkAddresses: { emails: ['omar@dune.example'] },
    importPeople: { people: [aNewPerson()] },
    addPerson: { person: aNewPerson({ email: 'lina@dune.example' }) },
    updatePerson: { userId, details: aNewPerson({ email: 'new@dune.example', role: 'admin' }) },
    deactivatePerson: { userId },
    restorePerson: { userId },
    saveAgent: { settings: { agentName: 'Changed' } },
    saveModel: { model: { make: 'Kia', name: 'Rio', prices: {} } },
    deleteModel: { key: 'nissan patrol' },
    saveAnswer: { answer: { question: both, answer: both } },
    deleteAnswer: { key: 'is there parking at the showroom?' },
    saveLocation: { locationId, details: aNewLocation() },
    deleteLocation: { locationId: 'doha' },
    saveWeeklyHours: { locationId, weekly: openSaturdayToThursday().weekly },
    saveException: { locationId, exception: { name: 'Stock-take', ...days, shifts: [] } },
    deleteException: { locationId, key: '2027-02-22/2027-02-22' },
    connectWhatsApp: { locationId, connection },
    disconnectWhatsApp: { locationId },
    allowSite: { site: 'dealer.example' },
    removeSite: { site: DESK_URL },
    saveLabel: { labelId: 'sales', details: { name: 'Changed', colour: '#000000' } },
    deleteLabel: { labelId: 'sales' },
    saveReply: { replyId: 'checking', details: { title: both, body: both } },
    deleteReply: { replyId: 'checking' },
    syncTemplates: {},
    saveReactivation: { reactivation: null },
    listOutcomes: {
      filter: { locationId: 'dubai', ...days },
      after: { createdAt: '2027-01-31T00:00:00Z', id: outcomeId },
    },
    markOutcomeDone: { outcomeId },
    eraseCustomer: { conversationId },
  }).map(([action, fields]) => ({ action, ...fields, tenantId: company.tenantId }));
}
