import { ReelEditorScreen } from '../../screens/ReelEditorScreen';
import { ReelExportScreen } from '../../screens/ReelExportScreen';
import { ReelPickerScreen } from '../../screens/ReelPickerScreen';
import { ReelWordsSheet } from '../../screens/ReelWordsSheet';
import { MODAL_OPTIONS, RootStack, SHEET_OPTIONS } from '../RootStack';

export type ReelParamList = {
  ReelEditor: { projectId: string };
  ReelExport: { projectId: string };
  ReelPicker: undefined;
  ReelWords: { projectId: string };
};

export const reelScreens = (
  <RootStack.Group screenOptions={MODAL_OPTIONS}>
    <RootStack.Screen name="ReelEditor" component={ReelEditorScreen} />
    <RootStack.Screen name="ReelExport" component={ReelExportScreen} />
    <RootStack.Screen name="ReelPicker" component={ReelPickerScreen} />
    <RootStack.Screen name="ReelWords" component={ReelWordsSheet} options={SHEET_OPTIONS} />
  </RootStack.Group>
);
