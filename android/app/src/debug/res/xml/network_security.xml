<?xml version="1.0" encoding="utf-8"?>
<!-- Metro serves a debug build over plain HTTP. -->
<network-security-config>
    <base-config cleartextTrafficPermitted="true" />
</network-security-config>
