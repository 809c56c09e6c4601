<?xml version="1.0" encoding="utf-8"?>
<!-- Includes records and photos. react-native-keychain keeps the tokens in files/datastore. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="database" path="." />
        <include domain="file" path="." />
        <exclude domain="file" path="datastore" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="." />
        <include domain="file" path="." />
        <exclude domain="file" path="datastore" />
    </device-transfer>
</data-extraction-rules>
