<resources>
    <color name="brand_background">#0F172A</color>
    <color name="brand_accent">#D4AF37</color>
    <color name="brand_primary">#6366F1</color>
</resources>
