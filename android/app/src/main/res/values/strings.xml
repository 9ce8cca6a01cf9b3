<resources>
    <string name="app_name">SlabTrade</string>
</resources>
