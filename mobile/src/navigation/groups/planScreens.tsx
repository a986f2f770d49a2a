import { MovePostSheet } from '../../screens/MovePostSheet';
import { PostActionsSheet } from '../../screens/PostActionsSheet';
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
    <RootStack.Screen name="MovePost" component={MovePostSheet} options={SHEET_OPTIONS} />
    <RootStack.Screen name="PostActions" component={PostActionsSheet} options={SHEET_OPTIONS} />
    <RootStack.Screen name="PublishPrompt" component={PublishPromptSheet} options={SHEET_OPTIONS} />
  </RootStack.Group>
);
