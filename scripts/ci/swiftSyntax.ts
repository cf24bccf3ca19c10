import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from './runCommand';

/** The parser recovers from an error with an ERROR node, or by inserting an empty token. */
function findErrorNode(node: SgNode): SgNode | undefined {
  if (node.kind() === 'ERROR' || node.text() === '') return node;
  return node.children().map(findErrorNode).find(Boolean);
}

/** Parses the local modules' Swift with tree-sitter. It does not check types. */
export function checkSwiftSyntax(): void {
  registerDynamicLanguage({ swift });
  const directory = path.join(ROOT_DIRECTORY, 'modules');
  const fileNames = readdirSync(directory, { recursive: true, encoding: 'utf8' }).filter((name) =>
    name.endsWith('.swift'),
  );
  assert(fileNames.length > 0, `${directory} has no Swift files`);
  for (const fileName of fileNames) {
    const errorNode = findErrorNode(
      parse('swift', readFileSync(path.join(directory, fileName), 'utf8')).root(),
    );
    if (errorNode) assert.fail(`${fileName} has a syntax error at line ${errorNode.range().start.line + 1}`);
  }
}
