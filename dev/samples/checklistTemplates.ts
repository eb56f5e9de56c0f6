import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'smol-toml';

import type { Schemas } from '../../app/api/types';
import { BACKEND_DIRECTORY } from '../stack/paths';

type ExampleConfig = { organizations: [{ checklist_templates: Schemas['ChecklistTemplate'][] }] };

const exampleText = readFileSync(path.join(BACKEND_DIRECTORY, 'latchwalk.example.toml'), 'utf8');

/** The checklists of the example configuration that operators start from. */
export const CHECKLIST_TEMPLATES = (parse(exampleText) as ExampleConfig).organizations[0]
  .checklist_templates;
