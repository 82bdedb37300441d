<!-- Only JavaScript names this drawable, so the resource shrinker would remove it. -->
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/ic_notification" />
