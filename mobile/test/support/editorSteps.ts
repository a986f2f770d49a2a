import { act, screen } from '@testing-library/react-native';
import { buildPost, type SampleUser } from '../../dev/sampleData';
import type { Post } from '../../src/domain/posts/post';
import { fillField, launchAsUser, tapControl } from './launchApp';

export const IDEA = 'new rye loaf from friday, £4.50';

export async function launchCreate(user: SampleUser = {}) {
  const services = await launchAsUser(user);
  await tapControl('Create', 'tab');
  return services;
}

export async function launchEditor(fields: Partial<Post> = {}, user: SampleUser = {}) {
  const post = buildPost(fields);
  const services = await launchAsUser({ ...user, posts: [post] });
  await act(async () => services.reminders.tapReminder(post.id));
  await screen.findByText('Your post');
  return services;
}

export async function generateFromIdea(idea = IDEA) {
  await fillField('Your idea', idea);
  await tapControl('Generate');
}

export function getFieldText(label: string): string {
  return screen.getByLabelText(label).props.value;
}

export function listHashtagChips(): string[] {
  return screen.queryAllByText(/^#\S+$/).map(label => label.props.children);
}
