<resources>
    <color name="indigo">#1E1B4B</color>
    <color name="coin">#FBBF24</color>
    <color name="accent">#4338CA</color>
</resources>
