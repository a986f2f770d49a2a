import { getLanguagePack } from '../data/languagePacks';
import type { Language } from '../domain/language';
import { findNiche } from '../domain/writing/niches';
import type { AppThunk } from './createStore';
import { profileChanged, selectProfile } from './profileSlice';

/** A niche that the user picked from the list is translated too; their own wording is kept. */
export function changeLanguage(language: Language): AppThunk {
  return (dispatch, getState) => {
    const profile = selectProfile(getState());
    const listedNiche = findNiche(profile.niche, profile.language);
    const isListedName = listedNiche?.name.toLowerCase() === profile.niche.toLowerCase();
    const niche = isListedName
      ? getLanguagePack(language).content.niches[listedNiche.id].name
      : profile.niche;
    dispatch(profileChanged({ language, niche }));
  };
}
