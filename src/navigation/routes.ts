// The screens behind sign-in, and what each is opened with.
import type { StackScreenProps } from '@react-navigation/stack';

import type { Language } from '../../domain/language';
import type { OutcomeDetails } from '../../domain/outcome';
import type { Picture } from '../services/photos';

export type Routes = {
  Home: undefined;
  Search: undefined;
  Conversation: { conversationId: string };
  Outcome: { conversationId: string; outcomeId: string };
  RecordOutcome: { conversationId: string; type: OutcomeDetails['type'] };
  /** `path` is a media path. */
  PhotoViewer: { path: string };
  CropPhoto: { conversationId: string; language: Language; seenArrivals: number; picture: Picture };
  Settings: undefined;
  Breather: undefined;
};

export type ScreenProps<Name extends keyof Routes> = StackScreenProps<Routes, Name>;

/** For `useNavigation<Navigation>()`. */
export type Navigation = ScreenProps<keyof Routes>['navigation'];
