<?xml version="1.0" encoding="utf-8"?>
<!-- From Android 12, allowBackup="false" stops cloud backup but not transfer to a new phone. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="file" path="pack" />
    </device-transfer>
</data-extraction-rules>
