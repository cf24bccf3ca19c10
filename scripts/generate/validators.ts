/**
 * Compiles ajv validators from the types in types/storage.ts. They are standalone code, so the phone neither
 * compiles a schema at launch nor needs `eval`.
 */
import { Ajv } from 'ajv';
import standaloneCode from 'ajv/dist/standalone';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { createGenerator, type Schema } from 'ts-json-schema-generator';

import { capitalizeText } from '@/engine/text/capitalizeText';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'assets/generated/validators');
const TYPE_NAMES = ['StoredRecords', 'StoredDocuments'];

const DECLARATION_HEADER = `import type { ErrorObject } from 'ajv';
import type { StoredDocuments, StoredRecords } from '../../types/storage';

export interface Validator<Value> {
  (value: unknown): value is Value;
  errors?: ErrorObject[] | null;
}
export const RECORD_VALIDATORS: { [Name in keyof StoredRecords]: Validator<StoredRecords[Name]> };
`;

function getValidatorName(propertyName: string): string {
  return `validate${capitalizeText(propertyName)}`;
}

function listProperties(schema: Schema, typeName: string): string[] {
  return Object.keys((schema.definitions?.[typeName] as Schema).properties ?? {});
}

const generator = createGenerator({
  path: path.join(ROOT_DIRECTORY, 'types/storage.ts'),
  skipTypeCheck: true,
  // A record that a later release has extended stays readable.
  additionalProperties: true,
});
const ajv = new Ajv({ allowUnionTypes: true, code: { source: true, esm: true } });
const schemaReferences: Record<string, string> = {};
const recordEntries: string[] = [];
let declarations = DECLARATION_HEADER;

for (const typeName of TYPE_NAMES) {
  const schema = generator.createSchema(typeName);
  ajv.addSchema({ definitions: schema.definitions }, typeName);
  for (const propertyName of listProperties(schema, typeName)) {
    const validatorName = getValidatorName(propertyName);
    ajv.addSchema({ $ref: `${typeName}#/definitions/${typeName}/properties/${propertyName}` }, validatorName);
    schemaReferences[validatorName] = validatorName;
    declarations += `export const ${validatorName}: Validator<${typeName}['${propertyName}']>;\n`;
    if (typeName === 'StoredRecords') recordEntries.push(`${propertyName}: ${validatorName}`);
  }
}

const code = standaloneCode(ajv, schemaReferences);
writeFileSync(
  `${OUTPUT_PATH}.js`,
  `${code}\nexport const RECORD_VALIDATORS = { ${recordEntries.join(', ')} };\n`,
);
writeFileSync(`${OUTPUT_PATH}.d.ts`, declarations);
