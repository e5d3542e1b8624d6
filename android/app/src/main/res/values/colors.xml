<resources>
    <color name="miette_background">#FBF6EE</color>
    <color name="miette_primary">#8C2331</color>
</resources>
