<?xml version="1.0" encoding="utf-8"?>
<!-- The user chooses the host: a stock server speaks only HTTP, and a private
     one often has a certificate from its owner's CA. Metro needs HTTP too. -->
<network-security-config>
    <base-config cleartextTrafficPermitted="true">
        <trust-anchors>
            <certificates src="system" />
            <certificates src="user" />
        </trust-anchors>
    </base-config>
</network-security-config>
