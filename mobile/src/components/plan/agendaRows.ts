import type { Agenda, AgendaDay } from '../../domain/planning/agenda';
import { DRAFTS_SECTION_ID } from '../../domain/planning/postOrder';
import type { Post } from '../../domain/posts/post';

export type AgendaRow = { key: string; sectionId: string; isPast: boolean } & (
  | { type: 'day'; day: AgendaDay; postCount: number }
  | { type: 'drafts'; postCount: number }
  | { type: 'post'; post: Post; index: number }
);

function listPostRows(posts: Post[], sectionId: string, isPast: boolean): AgendaRow[] {
  return posts.map((post, index) => ({
    type: 'post',
    key: post.id,
    sectionId,
    isPast,
    post,
    index,
  }));
}

/** Flattens `agenda` to one header row per section, each followed by its posts. */
export function listAgendaRows({ days, drafts }: Agenda): AgendaRow[] {
  return [
    ...days.flatMap((day): AgendaRow[] => {
      const { localDate: sectionId, isPast, posts } = day;
      return [
        { type: 'day', key: sectionId, sectionId, isPast, day, postCount: posts.length },
        ...listPostRows(posts, sectionId, isPast),
      ];
    }),
    {
      type: 'drafts',
      key: DRAFTS_SECTION_ID,
      sectionId: DRAFTS_SECTION_ID,
      isPast: false,
      postCount: drafts.length,
    },
    ...listPostRows(drafts, DRAFTS_SECTION_ID, false),
  ];
}
