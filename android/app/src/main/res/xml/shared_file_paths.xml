<paths>
  <cache-path name="cache" path="." />
  <files-path name="files" path="." />
  <!-- external-path omits SD cards and USB drives. -->
  <root-path name="storage" path="storage/" />
</paths>
