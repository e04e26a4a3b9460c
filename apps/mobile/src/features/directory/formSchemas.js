import { normalizeText } from '@ojaiki/shared';
import { parseSkills } from '@ojaiki/shared/skills';
import { z } from 'zod/v3';

import { buildParsedSchema, buildTextSchema } from '../../components/forms';
import { buildLocationSchema, toLocationValue } from '../members';
import { buildPhotosSchema, getUploadIds, toPhotoValues } from '../uploads';
import { PROFILE_KINDS } from './profileKinds';

const YEARS_PATTERN = /^(\d+)\s*\+?\s*(?:years?|yrs?)?$/i;

function buildSkillsSchema({ maxSkillCount, maxSkillLength }) {
  return buildParsedSchema((text) => {
    const skills = parseSkills(text);
    if (skills.length === 0) return { message: 'Add at least one skill.' };
    if (skills.length > maxSkillCount) return { message: `Keep your best ${maxSkillCount} skills.` };
    const isTooLong = skills.some((skill) => [...skill].length > maxSkillLength);
    return isTooLong ? { message: 'Keep each skill short, with a comma between them.' } : { value: skills };
  });
}

function buildYearsSchema({ maxExperienceYears }) {
  return buildParsedSchema((text) => {
    const years = Number(normalizeText(text).match(YEARS_PATTERN)?.[1]);
    return years <= maxExperienceYears
      ? { value: years }
      : { message: `Enter a whole number of years, from 0 to ${maxExperienceYears}.` };
  });
}

export function buildProfileSchema(kind, limits, contactShape) {
  const { titleLabel, tradeLabel } = PROFILE_KINDS[kind];
  return z.object({
    title: buildTextSchema({
      maxLength: limits.maxTitleLength,
      requiredMessage: `Enter your ${titleLabel.toLowerCase()}.`,
    }),
    trade: z.string().min(1, `Choose your ${tradeLabel.toLowerCase()}.`),
    skills: buildSkillsSchema(limits),
    experienceYears: buildYearsSchema(limits),
    rateText: buildTextSchema({ maxLength: limits.maxRateTextLength }),
    location: buildLocationSchema('Choose where you work.'),
    bio: buildTextSchema({ maxLength: limits.maxBioLength }),
    photos: buildPhotosSchema({ minCount: 0 }),
    ...contactShape,
  });
}

/** The form's values for `profile`, which is only `{ state, city }` for a new one. */
export function toProfileValues({
  title = '',
  trade = '',
  skills = [],
  rateText = '',
  bio = '',
  photos = [],
  ...profile
}) {
  return {
    title,
    trade,
    skills: skills.join(', '),
    experienceYears: String(profile.experienceYears ?? ''),
    rateText,
    location: toLocationValue(profile),
    bio,
    photos: toPhotoValues(photos),
  };
}

export function toProfileBody({ title, trade, skills, experienceYears, rateText, location, bio, photos }) {
  const optionalText = { rateText: rateText ?? '', bio: bio ?? '' };
  return { title, trade, skills, experienceYears, ...optionalText, ...location, photoIds: getUploadIds(photos) };
}
