import { z } from '@hono/zod-openapi';
import isoCountries from 'i18n-iso-countries';

export const COUNTRY_CODES = new Set(Object.keys(isoCountries.getAlpha2Codes()));

const ERROR_MESSAGE = 'expected an ISO 3166-1 alpha-2 code';

export const countryParameterSchema = z
  .string(ERROR_MESSAGE)
  .regex(/^[A-Za-z]{2}$/, { error: ERROR_MESSAGE, abort: true })
  .toUpperCase()
  .refine(code => COUNTRY_CODES.has(code), ERROR_MESSAGE)
  .openapi({ description: 'ISO 3166-1 alpha-2 code, in either case.', example: 'DE' });
