import { Card } from '../ui/Card';
import { Separator } from '../ui/Separator';
import { EditorTextField } from './EditorTextField';
import { HashtagField } from './HashtagField';

export function PostFields({ postId }: { postId: string }) {
  return (
    <Card>
      <EditorTextField postId={postId} field="hook" />
      <Separator />
      <EditorTextField postId={postId} field="caption" />
      <Separator />
      <EditorTextField postId={postId} field="cta" />
      <Separator />
      <HashtagField postId={postId} />
    </Card>
  );
}
