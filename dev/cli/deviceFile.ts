import { readFileSync } from 'node:fs';
import { z } from 'zod';
import type { FakePhone } from '../fakes';
import { createInstalledApp } from '../fakes/apps';
import { createContact } from '../samples/contacts';

const deviceDataSchema = z
  .object({
    apps: z.array(z.object({ packageName: z.string(), label: z.string() })),
    contacts: z.array(z.object({ name: z.string(), phoneNumbers: z.array(z.string()) })),
    files: z.array(z.object({ path: z.string(), modifiedAt: z.string() })),
  })
  .partial();
export type DeviceData = z.infer<typeof deviceDataSchema>;

export function readDeviceFile(path: string): DeviceData {
  return deviceDataSchema.parse(JSON.parse(new TextDecoder().decode(readFileSync(path))));
}

/** Replaces the sample data of `phone` for each key that `deviceData` has. */
export function applyDeviceData(phone: FakePhone, { apps, contacts, files }: DeviceData): void {
  if (contacts)
    phone.contacts.addressBook.set(contacts.map(({ name, phoneNumbers }) => createContact(name, phoneNumbers)));
  if (files) phone.fileSystem.replaceFiles(files);
  if (apps) phone.apps.installedApps.set(apps.map(({ packageName, label }) => createInstalledApp(packageName, label)));
}
