import { removeNested } from '../kotlinSource';

/** Types use Kotlin's notation; a trailing `!` marks a platform type, which may be declared with or without `?`. */
export interface Signature {
  name: string;
  parameterTypes: string[];
  returnType: string;
}

const KOTLIN_PRIMITIVES: Partial<Record<string, string>> = {
  boolean: 'Boolean',
  double: 'Double',
  float: 'Float',
  int: 'Int',
  void: 'Unit',
};
const TYPE_ARGUMENTS = /<[\w\s,?*]*>/g;
const JAVA_METHOD =
  /^ {2}(?:public |protected abstract |public abstract )?((?:@Nullable )?\w+) ([a-z]\w*)\((.*)\)(?:;| \{)/gm;
const KOTLIN_OVERRIDE = /^ {4}(?:\w+ )*override fun (\w+)\(([^)]*)\)(?:: ([\w?]+))?\s*(\{|=\s*[\w.]*)/gm;
/** Bodies whose type is known to be `Unit` without compiling them. */
const UNIT_BODY = /^(\{|=\s*(Unit|promise\.\w+))$/;

function toKotlinType(javaDeclaration: string): string {
  const [javaType = ''] = javaDeclaration.replace('@Nullable ', '').split(' ');
  const suffix = javaDeclaration.includes('@Nullable') ? '?' : '!';
  return KOTLIN_PRIMITIVES[javaType] ?? `${javaType === 'Integer' ? 'Int' : javaType}${suffix}`;
}

function splitParameters(parameterList: string): string[] {
  return parameterList
    .split(',')
    .map(parameter => parameter.trim())
    .filter(Boolean);
}

/** Returns the methods that an implementation of a generated spec overrides. */
export function parseSpecMethods(javaSource: string): Signature[] {
  return [...removeNested(javaSource, TYPE_ARGUMENTS).matchAll(JAVA_METHOD)]
    .map(([, returnType = '', name = '', parameters = '']) => ({
      name,
      parameterTypes: splitParameters(parameters).map(toKotlinType),
      returnType: toKotlinType(returnType),
    }))
    .filter(({ name }) => name !== 'getName');
}

export function parseOverrides(classBody: string): Signature[] {
  return [...removeNested(classBody, TYPE_ARGUMENTS).matchAll(KOTLIN_OVERRIDE)].map(
    ([, name = '', parameters = '', returnType, bodyStart = '']) => ({
      name,
      parameterTypes: splitParameters(parameters).map(parameter => parameter.replace(/^.*:\s*/, '')),
      returnType: returnType?.replace('MutableMap', 'Map') ?? (UNIT_BODY.test(bodyStart) ? 'Unit' : '<inferred>'),
    }),
  );
}

function matchesType(expectedType: string, actualType = ''): boolean {
  // T is the view class of a view manager interface.
  if (expectedType === 'T!') return true;
  return expectedType.endsWith('!') ? expectedType === actualType.replace(/\??$/, '!') : expectedType === actualType;
}

export function matchesSignature(expected: Signature, actual: Signature): boolean {
  return (
    expected.parameterTypes.length === actual.parameterTypes.length &&
    expected.parameterTypes.every((type, index) => matchesType(type, actual.parameterTypes[index])) &&
    matchesType(expected.returnType.replace('?', '!'), actual.returnType)
  );
}

export function formatSignature({ name, parameterTypes, returnType }: Signature): string {
  return `${name}(${parameterTypes.join(', ')}): ${returnType}`.replaceAll('!', '');
}
