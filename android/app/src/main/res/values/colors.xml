<resources>
    <color name="background">#F0F4F7</color>
    <color name="text">#1E293B</color>
</resources>
