import { AutopilotSheet } from '../../screens/AutopilotSheet';
import { HistoryScreen } from '../../screens/HistoryScreen';
import { MovePostSheet } from '../../screens/MovePostSheet';
import { PostActionsSheet } from '../../screens/PostActionsSheet';
import { PostingHoursScreen } from '../../screens/PostingHoursScreen';
import { PublishPromptSheet } from '../../screens/PublishPromptSheet';
import { RootStack, SHEET_OPTIONS } from '../RootStack';

export type PlanParamList = {
  Autopilot: undefined;
  History: undefined;
  MovePost: { postId: string };
  PostActions: { postId: string };
  PostingHours: undefined;
  PublishPrompt: { postId: string };
};

export const planScreens = (
  <RootStack.Group>
    <RootStack.Screen name="History" component={HistoryScreen} />
    <RootStack.Screen name="PostingHours" component={PostingHoursScreen} />
    <RootStack.Screen name="Autopilot" component={AutopilotSheet} options={SHEET_OPTIONS} />
    <RootStack.Screen name="MovePost" component={MovePostSheet} options={SHEET_OPTIONS} />
    <RootStack.Screen name="PostActions" component={PostActionsSheet} options={SHEET_OPTIONS} />
    <RootStack.Screen name="PublishPrompt" component={PublishPromptSheet} options={SHEET_OPTIONS} />
  </RootStack.Group>
);
