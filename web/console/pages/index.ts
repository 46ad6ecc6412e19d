// The console's pages, in the order of its navigation.
import {
  carOutline,
  chatbubbleEllipsesOutline,
  documentTextOutline,
  locationOutline,
  peopleOutline,
  pricetagOutline,
  shieldCheckmarkOutline,
  sparklesOutline,
} from 'ionicons/icons';

import { AgentPage } from './agent/AgentPage';
import { ErasePage } from './ErasePage';
import { LabelsPage } from './library/LabelsPage';
import { RepliesPage } from './library/RepliesPage';
import { TemplatesPage } from './library/TemplatesPage';
import { LocationsPage } from './locations/LocationsPage';
import { OutcomesPage } from './outcomes/OutcomesPage';
import { PeoplePage } from './people/PeoplePage';

export const PAGES = [
  { path: 'people', icon: peopleOutline, Component: PeoplePage },
  { path: 'agent', icon: sparklesOutline, Component: AgentPage },
  { path: 'locations', icon: locationOutline, Component: LocationsPage },
  { path: 'labels', icon: pricetagOutline, Component: LabelsPage },
  { path: 'replies', icon: chatbubbleEllipsesOutline, Component: RepliesPage },
  { path: 'templates', icon: documentTextOutline, Component: TemplatesPage },
  { path: 'outcomes', icon: carOutline, Component: OutcomesPage },
  { path: 'erase', icon: shieldCheckmarkOutline, Component: ErasePage },
] as const;
