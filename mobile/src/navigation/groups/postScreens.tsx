import { AlsoPostOnScreen } from '../../screens/AlsoPostOnScreen';
import { EditorScreen } from '../../screens/EditorScreen';
import { PhotoPickerScreen } from '../../screens/PhotoPickerScreen';
import { MODAL_OPTIONS, RootStack, SHEET_OPTIONS } from '../RootStack';

export type PostParamList = {
  Editor: { postId: string };
  AlsoPostOn: { postId: string };
  PhotoPicker: undefined;
};

export const postScreens = (
  <RootStack.Group>
    <RootStack.Screen
      name="Editor"
      component={EditorScreen}
      getId={({ params }) => params.postId}
    />
    <RootStack.Screen name="AlsoPostOn" component={AlsoPostOnScreen} options={SHEET_OPTIONS} />
    <RootStack.Screen name="PhotoPicker" component={PhotoPickerScreen} options={MODAL_OPTIONS} />
  </RootStack.Group>
);
