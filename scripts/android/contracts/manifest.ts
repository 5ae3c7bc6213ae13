import { XMLParser } from 'fast-xml-parser';
import { captureAll, parseKotlinFiles, type KotlinClass } from '../kotlinSource';
import { MAIN_DIRECTORY, type AndroidProject } from './project';

const NAMESPACE = 'app.nimbo';
const COMPONENT_TAGS = ['activity', 'provider', 'receiver', 'service'] as const;
const COMPONENT_SUPERTYPE = /(Activity|Service|BroadcastReceiver|(AppWidget|Content|File)Provider)$/;

interface ManifestElement {
  name: string;
  exported?: string;
  'intent-filter'?: unknown;
}

interface Manifest {
  'uses-permission': ManifestElement[];
  application: ManifestElement & Partial<Record<(typeof COMPONENT_TAGS)[number], ManifestElement | ManifestElement[]>>;
}

function parseManifest({ sources }: AndroidProject): Manifest {
  const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '', removeNSPrefix: true });
  return (parser.parse(sources[`${MAIN_DIRECTORY}/AndroidManifest.xml`] ?? '') as { manifest: Manifest }).manifest;
}

export function checkComponents(project: AndroidProject): string[] {
  const { application } = parseManifest(project);
  const elements = [application, ...COMPONENT_TAGS.flatMap(tag => application[tag] ?? [])];
  const declaredNames = elements.map(({ name }) => (name.startsWith('.') ? NAMESPACE + name : name));
  const files = parseKotlinFiles(project.sources);
  const classes = files.flatMap(file =>
    file.classes.map(entry => ({ ...entry, qualifiedName: `${file.packageName}.${entry.name}` })),
  );
  const platformImports = files.flatMap(file => file.imports).filter(name => !name.startsWith(NAMESPACE));

  function isComponent({ supertypes }: KotlinClass): boolean {
    return supertypes.some(supertype => {
      if (platformImports.some(name => name.endsWith(`.${supertype}`))) return COMPONENT_SUPERTYPE.test(supertype);
      return classes.some(entry => entry.name === supertype && entry.supertypes !== supertypes && isComponent(entry));
    });
  }

  /** False for base classes and for receivers that are registered at runtime. */
  function isInstantiatedByAndroid({ name, modifiers }: KotlinClass): boolean {
    const constructorCall = new RegExp(`(?<!class )\\b${name}(\\(| \\{)`);
    return (
      !modifiers.includes('abstract') &&
      !(name.endsWith('Receiver') && files.some(file => constructorCall.test(file.code)))
    );
  }

  return [
    ...declaredNames
      .filter(name => name.startsWith(NAMESPACE) && !classes.some(entry => entry.qualifiedName === name))
      .map(name => `The manifest declares ${name}, which does not exist`),
    ...classes
      .filter(
        entry => isComponent(entry) && isInstantiatedByAndroid(entry) && !declaredNames.includes(entry.qualifiedName),
      )
      .map(entry => `${entry.qualifiedName} is not declared in the manifest`),
    ...elements
      .filter(element => element['intent-filter'] && !element.exported)
      .map(({ name }) => `${name} has an intent filter but no android:exported`),
  ];
}

export function checkPermissions(project: AndroidProject): string[] {
  const declaredNames = parseManifest(project)['uses-permission'].map(({ name }) => name);
  return Object.entries(project.sources)
    .filter(([path]) => !path.endsWith('.xml'))
    .flatMap(([path, source]) =>
      captureAll(source, /\b(?:android|Manifest)\.permission\.([A-Z_]+)/g)
        // The system holds BIND_* permissions; services only name them.
        .filter(name => !name.startsWith('BIND_') && !declaredNames.includes(`android.permission.${name}`))
        .map(name => `${path}: permission ${name} is not declared in the manifest`),
    );
}
