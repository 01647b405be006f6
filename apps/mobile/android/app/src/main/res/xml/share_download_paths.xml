<?xml version="1.0" encoding="utf-8"?>
<!-- Replaces the paths of react-native-share's FileProvider, which omit the app's file cache. -->
<paths>
    <files-path name="vault" path="vault/files/" />
</paths>
