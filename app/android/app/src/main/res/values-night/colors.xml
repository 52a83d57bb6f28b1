<resources>
    <color name="link">#A5B4FC</color>
    <color name="page">#0F172A</color>
</resources>
