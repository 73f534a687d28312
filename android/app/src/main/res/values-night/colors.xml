<resources>
    <color name="background">#0B0F19</color>
    <color name="text">#F0F4F8</color>
</resources>
