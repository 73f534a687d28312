const JAVA_ABSTRACT_METHOD = /public abstract (\w+) (\w+)\(([^)]*)\);/g;
const JAVA_EVENT_EMITTER = /(?<=protected final void )emit\w+/g;
const KOTLIN_OVERRIDE = /override fun (\w+)\(([^)]*)\)(?:: (\w+))?/g;

const KOTLIN_TYPES: Record<string, string> = { boolean: 'Boolean', double: 'Double', void: 'Unit' };

/** Describes each method and event of a generated Java spec that `kotlinSource` does not implement. */
export function findSpecMismatches(javaSource: string, kotlinSource: string): string[] {
  const expectedSignatures = parseJavaSignatures(javaSource);
  if (expectedSignatures.length === 0) {
    throw new Error('Found no abstract method in the generated spec; its format may have changed');
  }
  const actualSignatures = parseKotlinSignatures(kotlinSource);
  const emitterNames = javaSource.match(JAVA_EVENT_EMITTER) ?? [];
  return [
    ...expectedSignatures
      .filter(signature => !actualSignatures.includes(signature))
      .map(signature => `No override matches ${signature}`),
    ...emitterNames
      .filter(emitterName => !kotlinSource.includes(`${emitterName}(`))
      .map(emitterName => `${emitterName} is never called`),
  ];
}

function parseJavaSignatures(source: string): string[] {
  return [...source.matchAll(JAVA_ABSTRACT_METHOD)].map(
    ([, returnType = '', name = '', parameters = '']) => {
      const parameterTypes = (parameters.match(/\w+(?= \w+(,|$))/g) ?? []).map(getKotlinType);
      return formatSignature(name, parameterTypes, getKotlinType(returnType));
    },
  );
}

function parseKotlinSignatures(source: string): string[] {
  return [...source.matchAll(KOTLIN_OVERRIDE)].map(
    ([, name = '', parameters = '', returnType = 'Unit']) =>
      formatSignature(name, parameters.match(/(?<=: )\w+/g) ?? [], returnType),
  );
}

function getKotlinType(javaType: string): string {
  return KOTLIN_TYPES[javaType] ?? javaType;
}

function formatSignature(name: string, parameterTypes: string[], returnType: string): string {
  return `${name}(${parameterTypes.join(', ')}): ${returnType}`;
}
