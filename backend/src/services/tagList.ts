import { type SerializedResponse, serializeResponse } from '../core/serializedResponse.ts';
import { TAG_GROUPS } from '../data/tagGroups.ts';
import type { TagListEntry } from '../schemas/tagList.ts';

const MAX_AGE_SECONDS = 3600;

export function listFlaggedTags(): TagListEntry[] {
  return TAG_GROUPS.flatMap(({ tags, ...labels }) =>
    Object.values(tags)
      .flatMap(languageTags => languageTags.split(/\s+/))
      .map(tag => ({ tag, ...labels })),
  );
}

export function serializeTagList(): SerializedResponse {
  return serializeResponse(listFlaggedTags(), MAX_AGE_SECONDS);
}
