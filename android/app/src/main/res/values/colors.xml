<resources>
    <color name="bootsplash_background">#ffffff</color>
</resources>
