import { basename } from 'node:path';
import { captureAll, parseKotlinFiles, type KotlinClass } from '../kotlinSource';
import type { AndroidProject } from './project';
import { formatSignature, matchesSignature, parseOverrides, parseSpecMethods } from './signatures';

const VIEW_SPEC_SUFFIX = 'ManagerInterface';
const BASE_MODULE_METHODS = ['canOverrideExistingModule', 'getName', 'initialize', 'invalidate'];

interface Spec {
  specName: string;
  javaSource: string;
  implementation?: KotlinClass & { path: string };
}

function listSpecs({ sources, generatedJava }: AndroidProject): Spec[] {
  const classes = parseKotlinFiles(sources).flatMap(file => file.classes.map(entry => ({ ...entry, path: file.path })));
  return Object.entries(generatedJava)
    .filter(([path]) => !path.endsWith('ManagerDelegate.java'))
    .map(([path, javaSource]) => {
      const specName = basename(path, '.java');
      return { specName, javaSource, implementation: classes.find(entry => entry.supertypes.includes(specName)) };
    });
}

/** Codegen silently skips a module whose name ends in `Cxx`, `IOS` or `Windows`. */
export function checkGeneratedSpecs({ sources, generatedJava }: AndroidProject): string[] {
  const generatedNames = Object.keys(generatedJava).map(path => basename(path, 'Spec.java'));
  return Object.entries(sources)
    .filter(
      ([path, source]) => source.includes('TurboModuleRegistry.get') && !generatedNames.includes(basename(path, '.ts')),
    )
    .map(([path]) => `${path}: codegen generated no Android spec`);
}

export function checkOverrides(project: AndroidProject): string[] {
  return listSpecs(project).flatMap(({ specName, javaSource, implementation }) => {
    if (!implementation) return [`${specName} has no Kotlin implementation`];
    const methods = parseSpecMethods(javaSource);
    const overrides = parseOverrides(implementation.body);
    const violations = methods.flatMap(method => {
      const override = overrides.find(({ name }) => name === method.name);
      if (override && matchesSignature(method, override)) return [];
      const actual = override ? `, but declares ${formatSignature(override)}` : '';
      return [`${implementation.name} must override ${formatSignature(method)}${actual}`];
    });
    if (implementation.supertypes.length > 1) return violations;
    const inheritedNames = [...BASE_MODULE_METHODS, ...methods.map(({ name }) => name)];
    const unknownOverrides = overrides.filter(({ name }) => !inheritedNames.includes(name));
    return [...violations, ...unknownOverrides.map(({ name }) => `${implementation.name}.${name} overrides nothing`)];
  });
}

export function checkEmitCalls(project: AndroidProject): string[] {
  const specs = listSpecs(project);
  const files = parseKotlinFiles(project.sources);
  const declaredNames = files.flatMap(({ code }) => [
    ...captureAll(code, /\b(?:fun|val|var) (emit\w+)/g),
    ...captureAll(code, /\b(emit\w+):/g),
  ]);
  return files.flatMap(({ path, code }) => {
    const javaSource = specs.find(spec => spec.implementation?.path === path)?.javaSource ?? '';
    return [...code.matchAll(/\b(emit[A-Z]\w*)(\(\))?/g)].flatMap(({ 1: name = '', 2: emptyArguments, index }) => {
      if (declaredNames.includes(name)) return [];
      if (!javaSource.includes(` ${name}(`)) return [`${path}: ${name} is not an event of this module's spec`];
      if (javaSource.includes(` ${name}()`) !== Boolean(emptyArguments))
        return [`${path}: ${name} has the wrong argument count`];
      const enclosingFunction = code.slice(code.lastIndexOf('fun ', index) + 1, index);
      const isGuarded = /mEventEmitterCallback [!=]= null/.test(enclosingFunction);
      return isGuarded ? [] : [`${path}: ${name} needs the guard "if (mEventEmitterCallback != null)"`];
    });
  });
}

export function checkRegistrations(project: AndroidProject): string[] {
  const files = parseKotlinFiles(project.sources);
  const packageCode = files.find(({ path }) => path.endsWith('/NimboPackage.kt'))?.code ?? '';
  const listNames = captureAll(packageCode, /\b(\w+Registrations)\b/g);
  const registrationCode = files
    .filter(file => file.declarations.some(name => listNames.includes(name)))
    .map(file => file.code)
    .join('');

  return listSpecs(project).flatMap(({ specName, implementation }) => {
    if (!implementation) return [];
    const { name, path } = implementation;
    const isViewManager = specName.endsWith(VIEW_SPEC_SUFFIX);
    const callPattern = isViewManager ? 'ViewManagerRegistration' : `ModuleRegistration\\(\\s*${specName}\\.NAME`;
    if (!new RegExp(`${callPattern}\\W+(\\w+ ->\\s*)?${name}\\b`).test(registrationCode))
      return [`${name} is not registered in NimboPackage`];
    if (!isViewManager) return [];
    const componentName = specName.slice(0, -VIEW_SPEC_SUFFIX.length);
    return [`"${componentName}"`, `${componentName}ManagerDelegate`, 'override fun getDelegate(']
      .filter(text => !project.sources[path]?.includes(text))
      .map(text => `${name} must contain ${text}`);
  });
}
