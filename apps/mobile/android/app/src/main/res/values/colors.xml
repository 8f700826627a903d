<resources>
    <color name="stage">#0A1D1C</color>
    <color name="accent">#F29A6B</color>
</resources>
