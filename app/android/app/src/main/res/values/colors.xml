<!-- As in src/utils/colour-roles.json. -->
<resources>
    <color name="accent">#5F62F0</color>
    <color name="link">#4F46E5</color>
    <color name="page">#F8FAFC</color>
</resources>
