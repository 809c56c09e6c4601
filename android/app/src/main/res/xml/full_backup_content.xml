<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. Keep the rules equal to those in data_extraction_rules.xml. -->
<full-backup-content>
    <include domain="database" path="." />
    <include domain="file" path="." />
    <exclude domain="file" path="datastore" />
</full-backup-content>
